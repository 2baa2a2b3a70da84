// React captures a stack for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
