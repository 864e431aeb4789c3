from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.forms import build_question, create_form
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.form_models import Form, QuestionType
from fieldhouse.catalog.models import Category

WAIVER_BODY = (
    "Sports and recreation carry a risk of injury. I confirm that the participant is able to take "
    "part, and I accept that risk on their behalf.\n\n"
    "If I can't be reached in an emergency, I allow staff to give first aid and to call for "
    "medical care.\n\n"
    "I will keep the participant's health details and emergency contacts up to date."
)


async def create_forms_by_category(
    session: AsyncSession, branch: Branch
) -> dict[Category, list[Form]]:
    """Create the branch's forms and return those that a program of each category requires."""
    waiver = await create_form(
        session,
        branch,
        title="Participation waiver",
        is_annual=True,
        body=WAIVER_BODY,
        questions=[
            build_question("photos", QuestionType.YES_NO, "May we use photos in branch updates?")
        ],
    )
    swim_form = await create_form(
        session,
        branch,
        title="Pool safety agreement",
        body="Swimmers follow the lifeguard's directions and enter the water only with their "
        "instructor. An adult stays in the building with any child under 8.",
        questions=[
            build_question(
                "level",
                QuestionType.CHOICE,
                "How well can they swim today?",
                options=["New to the water", "Can float with help", "Can swim a length"],
            )
        ],
    )
    camp_form = await create_form(
        session,
        branch,
        title="Camp permission slip",
        body="Campers walk to nearby parks with their counselors. We release a camper only to an "
        "adult on their pickup list.",
        questions=[
            build_question("sunscreen", QuestionType.YES_NO, "May staff help apply sunscreen?"),
            build_question(
                "shirt", QuestionType.CHOICE, "T-shirt size", options=["Small", "Medium", "Large"]
            ),
            build_question(
                "friend", QuestionType.TEXT, "A friend to be grouped with", is_required=False
            ),
        ],
    )
    return {category: [waiver] for category in Category} | {
        Category.AQUATICS: [waiver, swim_form],
        Category.CAMPS: [waiver, camp_form],
    }
