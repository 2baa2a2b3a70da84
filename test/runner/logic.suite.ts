import { describeCombinedFiles } from "./test-files";

describeCombinedFiles("logic");
