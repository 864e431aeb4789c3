import { createRoot } from 'react-dom/client'

import { App } from '../src/App'
import { loadFonts } from './loadFonts'
import { createPreviewServices } from './services/createPreviewServices'

await loadFonts()
createRoot(document.getElementById('root')!).render(<App services={createPreviewServices()} />)
