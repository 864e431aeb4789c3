const fontUrls = import.meta.glob<string>(
  [
    '../src/assets/fonts/*.ttf',
    '../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, import: 'default', query: '?url' },
)

/** Registers each font under its file name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length)
      document.fonts.add(await new FontFace(family, `url(${url})`).load())
    }),
  )
}
