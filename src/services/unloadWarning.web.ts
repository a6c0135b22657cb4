/** Makes the browser ask before it reloads or closes the page. Returns the function that disables the warning. */
export function enableUnloadWarning(): () => void {
  const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
