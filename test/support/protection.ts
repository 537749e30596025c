export const NONE = { kind: 'none' } as const;
export const password = (secret: string) => ({ kind: 'password', secret }) as const;
export const encrypted = (secret: string) => ({ kind: 'encrypted', secret }) as const;
