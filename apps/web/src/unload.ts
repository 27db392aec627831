export function preventUnload(): () => void {
  const handleUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', handleUnload);
  return () => removeEventListener('beforeunload', handleUnload);
}
