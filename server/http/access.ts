declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless a route says otherwise, it needs a signed-in member. */
    access?: 'public' | 'staff';
    /** It answers even while a change of the member's is half done. */
    readsNoLedger?: true;
  }
}

export const PUBLIC = { config: { access: 'public' } } as const;
export const PUBLIC_UNMETERED = { config: { access: 'public', rateLimit: false } } as const;
export const STAFF_ONLY = { config: { access: 'staff' } } as const;
