from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import update

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, BranchRecord, Options
from dev.factories import catalog, forms
from dev.factories.pricing import build_extra
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.catalog.models import Category, Offering, ProgramGroup
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.registrations.plan_reminders import report_opened_plans

WEEK_COUNT = 8

router = APIRouter()


class CampOptions(Options):
    branch: BranchRecord
    opens_in: timedelta | None = None


@router.post("/camps", response_model=BaseRecord)
async def create_camp(options: CampOptions, session: DatabaseSession) -> ProgramGroup:
    """Create eight weeks at 215.00 with two forms, a sibling discount, aftercare and a deposit."""
    branch = await load_record(session, Branch, options.branch)
    group = await catalog.create_program_group(session, branch)
    question = forms.build_question("sunscreen", QuestionType.YES_NO, "May we apply sunscreen?")
    required_forms = [
        await forms.create_form(session, branch),
        await forms.create_form(session, branch, title="Permission slip", questions=[question]),
    ]
    now = get_current_time()
    for number in range(1, WEEK_COUNT + 1):
        await catalog.create_program(
            session,
            branch,
            group_id=group.id,
            title=f"{group.title}: Week {number}",
            category=Category.CAMPS,
            start_times=[now + timedelta(weeks=20 + number, days=day) for day in range(5)],
            registration_opens_at=now + options.opens_in if options.opens_in else None,
            min_age=5,
            max_age=12,
            price_cents=21500,
            sibling_discount_percent=10,
            extras=[build_extra("Aftercare", 4000)],
            deposit_cents=2500,
            balance_due_days=14,
            forms=required_forms,
        )
    return group


class OpeningOptions(Options):
    camp: BaseRecord


@router.post("/camp-openings", status_code=204)
async def open_camp_registration(options: OpeningOptions, session: DatabaseSession) -> None:
    await session.execute(
        update(Offering)
        .filter_by(group_id=options.camp.id)
        .values(registration_opens_at=get_current_time())
    )
    await report_opened_plans(session)
