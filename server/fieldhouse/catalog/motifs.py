"""The drawing that stands for an offering in the app."""

import re
from functools import lru_cache

from fieldhouse.catalog.models import Category, Motif, OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.text import fold_text

# Patterns for the start of a word of a folded title, in English and Spanish. The first match wins.
_TITLE_PATTERNS = {
    Motif.SPORTS: r"basket|hoops|baloncesto",
    Motif.GYMNASTICS: r"gymnast|tumbl|cheer|acrobat|gimnasia",
    Motif.SOCCER: r"soccer|futsal|futbol",
    Motif.RACKET: r"tennis|pickleball|badminton|racquet|racket|squash|tenis|padel",
    Motif.VOLLEYBALL: r"volley|voleibol",
    Motif.BASEBALL: r"baseball|softball|tball|teeball|beisbol",
    Motif.MARTIAL_ARTS: r"karate|judo|tae ?kwon|aikido|jiu|martial|self ?defen|marciales",
    Motif.STRENGTH: r"strength|weight ?lift|barbell|pesas|fuerza",
    Motif.THEATER: r"theat|drama|acting|improv\b|teatro",
    Motif.MUSIC: r"music|guitar|piano|choir|singing|drum|ukulele|coro\b",
    Motif.GAMES: r"chess|board games?|ajedrez",
    Motif.SCIENCE: r"robot|science|coding|stem\b|engineer|ciencia",
    Motif.COOKING: r"cook|chef|baking|cocina",
    Motif.BOOKS: r"homework|reading|book club|tutor|tareas|lectura",
}


def get_motif(offering: AnyOffering) -> Motif:
    return offering.motif or get_default_motif(offering)


def get_default_motif(offering: AnyOffering) -> Motif:
    """Return the motif that a program's title suggests, or else the category's."""
    if offering.kind is OfferingKind.PROGRAM and offering.category is not Category.AQUATICS:
        return _derive_program_motif(offering.title, offering.category)
    return Motif(offering.category)


@lru_cache(maxsize=2048)
def _derive_program_motif(title: str, category: Category) -> Motif:
    folded_title = fold_text(title)
    for motif, pattern in _TITLE_PATTERNS.items():
        if re.search(rf"\b(?:{pattern})", folded_title):
            return motif
    # The category's own motif is a basketball court.
    return Motif.PODIUM if category is Category.SPORTS else Motif(category)
