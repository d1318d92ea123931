import "@xterm/xterm/css/xterm.css";
import { Terminal } from "@xterm/xterm";

import { terminalColors } from "@/constants/theme";

new Terminal({ theme: terminalColors, disableStdin: true }).open(document.body);
