"""The choice of a program's motif."""

from wtforms import Form, RadioField

from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.catalog.models import Motif, Offering
from fieldhouse.catalog.motifs import get_default_motif, get_motif

MOTIF_LABELS = {
    Motif.GYMNASTICS: "Balance beam and rings",
    Motif.STRENGTH: "Barbell",
    Motif.BASEBALL: "Baseball diamond",
    Motif.SPORTS: "Basketball court",
    Motif.CYCLING: "Bicycle",
    Motif.BOOKS: "Bookshelf",
    Motif.COMMUNITY: "Bunting",
    Motif.GAMES: "Chessboard",
    Motif.COOKING: "Cooking pot",
    Motif.DANCE: "Dance ribbons",
    Motif.ARTS: "Glazed tiles",
    Motif.MARTIAL_ARTS: "Martial arts belt",
    Motif.MUSIC: "Music notes",
    Motif.AQUATICS: "Pool lanes",
    Motif.MIND_BODY: "Ripples",
    Motif.FITNESS: "Running track",
    Motif.SCIENCE: "Science orbits",
    Motif.SOCCER: "Soccer field",
    Motif.THEATER: "Stage curtain",
    Motif.RACKET: "Tennis racket",
    Motif.CAMPS: "Trail map",
    Motif.VOLLEYBALL: "Volleyball net",
    Motif.PODIUM: "Winners' podium",
}


def describe_motif(offering: Offering) -> str:
    return MOTIF_LABELS[get_motif(offering)]


class ArtworkForm(Form):
    motif = RadioField(
        "Artwork",
        coerce=lambda value: Motif(value) if value else None,
        description="The app shows this drawing when the program has no photo.",
    )


class ChooseArtwork(RecordAction[Offering, ArtworkForm]):
    slug = "artwork"
    label = "Choose artwork"
    form_class = ArtworkForm
    template = "timetable/artwork_form.html"
    submit_label = "Save artwork"
    success_message = "Artwork saved."
    is_in_header = False
    is_edit = True

    @property
    def default_motif(self) -> Motif:
        return get_default_motif(self.record)

    async def prepare_form(self, form: ArtworkForm) -> None:
        automatic_label = f"Automatic: {MOTIF_LABELS[self.default_motif]}"
        form.motif.choices = [("", automatic_label), *MOTIF_LABELS.items()]

    async def submit(self, form: ArtworkForm) -> None:
        self.record.motif = form.motif.data
