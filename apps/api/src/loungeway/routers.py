from loungeway.auth.router import router as auth_router
from loungeway.billing.router import router as billing_router
from loungeway.core.health_router import router as health_router
from loungeway.devices.router import router as devices_router
from loungeway.lounges.router import router as lounges_router
from loungeway.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    lounges_router,
    billing_router,
    users_router,
    devices_router,
]
