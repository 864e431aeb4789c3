// Run by `npm version`. Unlike Gradle, Xcode cannot read the version from package.json.
import { readFileSync, writeFileSync } from 'node:fs'

const PROJECT_PATH = 'ios/Fieldhouse.xcodeproj/project.pbxproj'

const { version } = JSON.parse(readFileSync('package.json', 'utf8'))
const project = readFileSync(PROJECT_PATH, 'utf8')
writeFileSync(PROJECT_PATH, project.replace(/(?<=MARKETING_VERSION = )[^;]+/g, version))
