declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless a route says otherwise, it needs a signed-in member. */
    access?: 'public' | 'staff';
  }
}

export const PUBLIC = { config: { access: 'public' } } as const;
export const PUBLIC_UNMETERED = { config: { access: 'public', rateLimit: false } } as const;
export const STAFF_ONLY = { config: { access: 'staff' } } as const;
