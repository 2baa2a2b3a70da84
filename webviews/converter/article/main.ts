import { serveConversion } from "../serve-conversion";
import { convertArticle } from "./convert-article";

serveConversion(convertArticle);
