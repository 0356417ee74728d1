// Once any screen has set `orientation`, Android ignores the manifest's portrait lock on the screens that set none.
export const STACK_OPTIONS = { headerShown: false, orientation: 'portrait_up' };
