/** Mounted once, inside the navigator, while anyone with a role is signed in. */
export function usePush(): void {}
