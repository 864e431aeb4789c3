import pytest

from fieldhouse.admin.timetable.artwork import MOTIF_LABELS
from fieldhouse.catalog.models import Category, Motif, Offering, OfferingKind
from fieldhouse.catalog.motifs import get_motif


@pytest.mark.parametrize(
    ("title", "category", "expected_motif"),
    [
        ("Junior Gymnastics", Category.SPORTS, Motif.GYMNASTICS),
        ("Winter Basketball", Category.SPORTS, Motif.SPORTS),
        ("Fútbol infantil", Category.SPORTS, Motif.SOCCER),
        ("T-Ball", Category.SPORTS, Motif.BASEBALL),
        ("Fencing", Category.SPORTS, Motif.PODIUM),
        ("Robotics Camp", Category.CAMPS, Motif.SCIENCE),
        ("Improve Your Balance", Category.FITNESS, Motif.FITNESS),
        ("Water Volleyball", Category.AQUATICS, Motif.AQUATICS),
    ],
)
def test_a_programs_title_selects_its_default_motif(title, category, expected_motif):
    program = Offering(kind=OfferingKind.PROGRAM, title=title, category=category)

    assert get_motif(program) is expected_motif


def test_a_chosen_motif_replaces_the_default():
    program = Offering(
        kind=OfferingKind.PROGRAM, title="Soccer", category=Category.SPORTS, motif=Motif.PODIUM
    )

    assert get_motif(program) is Motif.PODIUM


def test_every_category_has_a_motif():
    assert {category.value for category in Category} <= {motif.value for motif in Motif}


def test_the_back_office_offers_every_motif():
    assert set(MOTIF_LABELS) == set(Motif)
