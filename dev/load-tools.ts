/** The panel and the samples load on demand, so that launch is measured without them. */
export const loadTools = () => import('./tools');
