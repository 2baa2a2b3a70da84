import { serveConversion } from "../serve-conversion";
import { finalizePdf } from "./finalize-pdf";

serveConversion(finalizePdf);
