// The development ports. Each can be changed through the environment.

export const API_PORT = Number(process.env.PORT ?? 3000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
