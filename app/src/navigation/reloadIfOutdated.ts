export async function reloadIfOutdated(): Promise<void> {
  // A phone's screens are all of one version.
}
