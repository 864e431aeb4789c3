export const apiPort = Number(process.env.API_PORT ?? 8000)
export const metroPort = Number(process.env.METRO_PORT ?? 8081)
export const previewPort = Number(process.env.PREVIEW_PORT ?? 5173)
