/** How fast the app itself came over the link. An installed app did not. */
export const appDownloadKbps = (): number | undefined => undefined;
