"""Jinja templates of the hosted pages and mail."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from fieldhouse.core.i18n import _, get_language

_environment = Environment(
    loader=PackageLoader("fieldhouse"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals.update(_=_, get_language=get_language)


def render_template(template_name: str, **context: object) -> str:
    """Render `template_name` in the current language."""
    return _environment.get_template(template_name).render(context)
