import { serveConversion } from "../serve-conversion";
import { exportDocx } from "./export-docx";

serveConversion(exportDocx);
