import re

import pytest

from dev.factories.catalog import create_program
from fieldhouse.catalog.models import Motif


@pytest.mark.parametrize(("choice", "expected_motif"), [("music", "music"), ("", "gymnastics")])
async def test_the_chosen_artwork_appears_in_the_app(
    session, admin_client, client, branch, choice, expected_motif
):
    program = await create_program(session, branch, title="Tumbling", motif=Motif.PODIUM)

    await admin_client.submit_form(f"/admin/programs/{program.id}/artwork", {"motif": choice})

    assert (await client.get(f"/programs/{program.id}")).json()["motif"] == expected_motif


async def test_the_form_names_the_automatic_artwork(session, admin_client, branch):
    program = await create_program(session, branch, title="Tumbling")

    response = await admin_client.get(f"/admin/programs/{program.id}/artwork")

    assert "Automatic: Balance beam and rings" in response.text


async def test_every_choice_has_a_preview(session, admin_client, branch):
    program = await create_program(session, branch)
    page = await admin_client.get(f"/admin/programs/{program.id}/artwork")

    sprite = await admin_client.get("/static/admin/motifs.svg")

    previewed_motifs = set(re.findall(r"motifs\.svg[^#]*#(\w+)", page.text))
    assert previewed_motifs == set(re.findall(r'id="(\w+)"', sprite.text)) == set(Motif)
