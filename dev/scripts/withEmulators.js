// Usage: node dev/scripts/withEmulators.js "COMMAND"
import { runWithEmulators } from "./processes.js";

runWithEmulators(process.argv[2]);
