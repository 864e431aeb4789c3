from fieldhouse.auth.models import Role, User
from fieldhouse.branches.features import Feature
from fieldhouse.households.models import MembershipType

_VOLUNTEER_FEATURES = {Feature.ATTENDANCE, Feature.INCIDENTS, Feature.TASKS}
_ROLE_FEATURES: dict[Role, set[Feature]] = {
    Role.MEMBER: set(),
    Role.VOLUNTEER: _VOLUNTEER_FEATURES,
    Role.STAFF: {*_VOLUNTEER_FEATURES, Feature.INCIDENT_FOLLOW_UP, Feature.TICKET_SCANNING},
}


def list_features(
    user: User, membership_type: MembershipType, *, has_payment_gateway: bool
) -> list[Feature]:
    """Return the features available to `user`, whose home branch must be loaded."""
    available_features = set(membership_type.features) & set(user.home_branch.features)
    for role in user.roles:
        available_features |= _ROLE_FEATURES[role]
    if has_payment_gateway:
        available_features.add(Feature.CARD_PAYMENTS)
    return [feature for feature in Feature if feature in available_features]
