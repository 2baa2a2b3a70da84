export const SAMPLE_PASSPHRASE = "quiet library green lamp";
