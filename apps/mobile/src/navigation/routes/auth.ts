export type AuthRoutes = {
  SignInLink: { token?: string; server?: string } | undefined;
};

export const authPaths: Record<keyof AuthRoutes, string> = {
  SignInLink: 'sign-in/link',
};
