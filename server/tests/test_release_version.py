import json
import re
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


def test_ios_project_has_the_version_that_the_app_sends():
    package = json.loads((REPOSITORY_DIRECTORY / "package.json").read_text())
    project = (REPOSITORY_DIRECTORY / "ios/Fieldhouse.xcodeproj/project.pbxproj").read_text()

    assert set(re.findall("MARKETING_VERSION = (.*);", project)) == {package["version"]}
