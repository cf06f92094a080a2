let sharedCode;

// Expo gathers what lazy modules share into one script, and would load it at the start. The build
// takes it out of the page and leaves its address in a meta tag. The dev server has no such script.
function loadSharedCode() {
  const address = document.querySelector('meta[name="shared-code"]')?.content;
  if (!address) return undefined;
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { src: address });
    script.onload = resolve;
    script.onerror = () => {
      sharedCode = undefined;
      reject(new Error('Part of the app could not be fetched.'));
    };
    document.head.append(script);
  });
}

/** Every `import()` in code that loads at the start goes through here. */
export async function importLater(importModule) {
  await (sharedCode ??= loadSharedCode());
  return importModule();
}
