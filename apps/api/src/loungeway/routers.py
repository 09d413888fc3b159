from loungeway.auth.router import router as auth_router
from loungeway.core.health_router import router as health_router
from loungeway.lounges.router import router as lounges_router

ROUTERS = [
    health_router,
    auth_router,
    lounges_router,
]
