import { serveConversion } from "../serve-conversion";
import { exportText } from "./export-text";

serveConversion(exportText);
