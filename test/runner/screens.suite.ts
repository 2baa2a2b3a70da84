// The library registers its cleanup hook on import, and the hook must apply to every file.
import "@testing-library/react-native";
import { describeCombinedFiles } from "./test-files";

describeCombinedFiles("screens");
