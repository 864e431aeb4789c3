from importlib import import_module
from pathlib import Path

from fieldhouse import migrations


def import_migration(slug):
    """Return the migration module whose file name ends with `slug`."""
    [path] = Path(migrations.__file__).parent.glob(f"versions/*_{slug}.py")
    return import_module(f"fieldhouse.migrations.versions.{path.stem}")
