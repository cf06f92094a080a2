/** Firefox and browsers on Linux have no share sheet, and no browser has one over plain HTTP. */
export async function openShareSheet(content) {
  if (!navigator.share) return false;
  await navigator.share(content).catch((error) => {
    // Closing the sheet without choosing is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return true;
}
