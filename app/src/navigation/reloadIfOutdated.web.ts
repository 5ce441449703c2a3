/** An upgrade of the server takes away the screens that this page has yet to download, and then only a reload helps. */
export async function reloadIfOutdated(): Promise<void> {
  const page = await (await fetch('/app/')).text();
  const scripts = page.match(/\/app\/_expo\/[^"]+\.js/g) ?? [];
  if (scripts.some((path) => !document.querySelector(`script[src="${path}"]`))) location.reload();
}
