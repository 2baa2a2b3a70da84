import { serveConversion } from "../serve-conversion";
import { convertDocument } from "./convert-document";

serveConversion(convertDocument);
