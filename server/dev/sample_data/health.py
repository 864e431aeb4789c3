"""Health records, contacts and immunizations."""

from datetime import timedelta
from io import BytesIO
from itertools import cycle
from typing import Any

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.health import (
    create_contact,
    create_health_record,
    create_immunization,
    create_pickup_restriction,
)
from dev.factories.uploads import create_upload
from dev.sample_data.center import SampleCenter
from fieldhouse.health.models import Contact, ContactLink, Immunization
from fieldhouse.households.models import Person

PEANUT_ALLERGY: dict[str, Any] = {
    "allergies": ["Peanuts", "Bee stings"],
    "medications": [{"name": "Epinephrine auto-injector", "dose": "0.3 mg"}],
}
ASTHMA: dict[str, Any] = {
    "medications": [{"name": "Albuterol inhaler", "dose": "2 puffs as needed"}],
    "conditions": "Mild asthma, worse in cold air. The inhaler is in the backpack's front pocket.",
}
HEALTH_RECORDS: list[dict[str, Any]] = [
    {},
    ASTHMA,
    {},
    {"allergies": ["Penicillin"]},
    {},
    {},
    PEANUT_ALLERGY,
    {},
    {"conditions": "Wears hearing aids, which must come out before swimming."},
    {},
    {"allergies": ["Dairy"]},
]
GRANDMOTHER_NAMES = ["Carol", "Miriam", "Teresa", "Joan", "Gloria", "Helen", "Rita"]
VACCINE_AGES_IN_DAYS = {"MMR": 1530, "DTaP": 1495, "Polio (IPV)": 1495, "Varicella": 1468}


async def load_health_data(session: AsyncSession, center: SampleCenter) -> None:
    await load_whitfield_records(session, center)
    await load_immunizations(session, center)
    await load_other_children_records(session, center)


async def load_whitfield_records(session: AsyncSession, center: SampleCenter) -> None:
    await create_health_record(session, center.ava, **PEANUT_ALLERGY)
    await create_health_record(session, center.theo, **ASTHMA)
    husband = await create_contact(
        session,
        center.dana.person,
        adult=center.marcus.person,
        phone="(312) 555-0187",
        relationship="Husband",
    )
    grandmother = Contact(
        household_id=center.ava.household_id, typed_name="June Okafor", typed_phone="(312) 555-0142"
    )
    for child in (center.ava, center.theo):
        session.add(build_link(husband.contact, child, "Father"))
        session.add(build_link(grandmother, child, "Grandmother"))


def build_link(contact: Contact, child: Person, relationship: str) -> ContactLink:
    return ContactLink(
        contact=contact,
        person_id=child.id,
        relationship=relationship,
        is_emergency=True,
        is_pickup=True,
    )


async def load_immunizations(session: AsyncSession, center: SampleCenter) -> None:
    ava = center.ava
    immunizations = [
        await create_immunization(
            session, ava, vaccine=vaccine, date=ava.date_of_birth + timedelta(days=age_in_days)
        )
        for vaccine, age_in_days in VACCINE_AGES_IN_DAYS.items()
    ]
    immunizations[0].upload = await create_upload(
        session, center.settings, center.dana, content=draw_immunization_card(ava, immunizations)
    )


async def load_other_children_records(session: AsyncSession, center: SampleCenter) -> None:
    health_records = cycle(HEALTH_RECORDS)
    grandmother_names = cycle(GRANDMOTHER_NAMES)
    for index, sample in enumerate(center.households):
        parent = Contact(household_id=sample.household.id, adult=sample.adults[0])
        grandmother = Contact(
            household_id=sample.household.id,
            typed_name=f"{next(grandmother_names)} {sample.household.name}",
            typed_phone=f"(708) 555-01{index:02}",
        )
        for child in sample.children:
            session.add(build_link(parent, child, "Parent"))
            session.add(build_link(grandmother, child, "Grandmother"))
            if index % 7 == 1:
                await create_pickup_restriction(
                    session, child, name="Victor Hale", note="Call the parents and the front desk."
                )
            await create_health_record(session, child, **next(health_records))


def draw_immunization_card(person: Person, immunizations: list[Immunization]) -> bytes:
    image = Image.new("RGB", (900, 600), "#FBF7EC")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 900, 110), fill="#0B6E99")
    canvas.text((48, 32), "Immunization record", fill="white", font_size=44)
    canvas.text((48, 146), person.full_name, fill="black", font_size=38)
    for index, immunization in enumerate(immunizations):
        top = 230 + index * 84
        canvas.line((48, top, 852, top), fill="#C9CDD2", width=2)
        canvas.text((48, top + 24), immunization.vaccine, fill="black", font_size=32)
        canvas.text((640, top + 24), f"{immunization.date:%b %d, %Y}", fill="black", font_size=32)
    file = BytesIO()
    image.save(file, "PNG")
    return file.getvalue()
