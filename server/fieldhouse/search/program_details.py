"""One program with its occurrences and the titles of its forms."""

from sqlalchemy import bindparam

from fieldhouse.catalog.form_models import Form, FormVersion
from fieldhouse.catalog.forms import FORM_ORDER, IS_CURRENT_VERSION
from fieldhouse.catalog.models import Offering, OfferingForm, OfferingKind
from fieldhouse.catalog.views import OCCURRENCES_JSON, OccurrenceView
from fieldhouse.core.json_views import parse_json_as, select_json_array
from fieldhouse.search.groups import SELECT_PROGRAM_STATES

_form_titles = (
    select_json_array(Form.title, *FORM_ORDER)
    .join_from(OfferingForm, Form)
    .join(FormVersion, IS_CURRENT_VERSION)
    .where(OfferingForm.offering_id == Offering.id)
    .correlate(Offering)
    .scalar_subquery()
)

# Takes `program_id` and get_visibility_parameters.
SELECT_PROGRAM_DETAIL = SELECT_PROGRAM_STATES.add_columns(
    parse_json_as(list[OccurrenceView], OCCURRENCES_JSON).label("occurrences"),
    parse_json_as(list[str], _form_titles).label("form_titles"),
).where(Offering.id == bindparam("program_id"), Offering.kind == OfferingKind.PROGRAM)
