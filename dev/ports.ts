export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const DEV_API_PORT = Number(process.env.DEV_API_PORT ?? 3000);
