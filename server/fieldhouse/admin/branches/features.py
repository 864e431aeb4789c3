from fieldhouse.admin.core.choice_fields import CheckboxesField, create_enum_choices
from fieldhouse.branches.features import BOOKING_FEATURES, Feature


def create_features_field(label: str) -> CheckboxesField:
    return CheckboxesField(
        label,
        choices=create_enum_choices(BOOKING_FEATURES),
        coerce=Feature,
        default=BOOKING_FEATURES,
    )
