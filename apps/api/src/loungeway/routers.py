from loungeway.audit.router import router as audit_router
from loungeway.auth.router import router as auth_router
from loungeway.billing.router import router as billing_router
from loungeway.contracts.router import router as contracts_router
from loungeway.core.health_router import router as health_router
from loungeway.devices.router import router as devices_router
from loungeway.flights.import_router import router as flight_import_router
from loungeway.flights.router import router as flights_router
from loungeway.live.router import router as live_router
from loungeway.lounges.router import router as lounges_router
from loungeway.partners.router import router as partners_router
from loungeway.search.router import router as search_router
from loungeway.sync.router import router as sync_router
from loungeway.traffic.router import router as traffic_router
from loungeway.users.router import router as users_router
from loungeway.visits.review_router import router as review_router
from loungeway.visits.router import router as visits_router
from loungeway.vouchers.router import router as vouchers_router

ROUTERS = [
    health_router,
    auth_router,
    lounges_router,
    billing_router,
    users_router,
    devices_router,
    partners_router,
    contracts_router,
    vouchers_router,
    search_router,
    traffic_router,
    audit_router,
    visits_router,
    review_router,
    sync_router,
    flights_router,
    live_router,
    flight_import_router,
]
