from fastapi import APIRouter
from pydantic.alias_generators import to_camel

from dev.e2e_routes import (
    billing,
    camps,
    catalog,
    health,
    households,
    jobs,
    mail,
    memberships,
    registrations,
    rentals,
    staff,
    tokens,
    users,
    weekly_classes,
)

router = APIRouter(prefix="/dev", generate_unique_id_function=lambda route: to_camel(route.name))
router.include_router(billing.router)
router.include_router(camps.router)
router.include_router(catalog.router)
router.include_router(health.router)
router.include_router(households.router)
router.include_router(jobs.router)
router.include_router(mail.router)
router.include_router(memberships.router)
router.include_router(registrations.router)
router.include_router(rentals.router)
router.include_router(staff.router)
router.include_router(tokens.router)
router.include_router(users.router)
router.include_router(weekly_classes.router)
