from uuid import uuid4

import httpx
import pytest
from sqlalchemy import event, select

from loungeway.app import create_app
from loungeway.audit.models import AuditEntry
from loungeway.auth.models import AuthSession
from loungeway.auth.sessions import issue_tokens
from loungeway.core.settings import Settings
from loungeway.migrations import upgrade_database
from loungeway_dev.database import create_scratch_database, delete_all_rows
from tests.support.database import SERVER_URL
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeMailer


@pytest.fixture(scope="session")
def settings():
    with create_scratch_database(SERVER_URL) as database_url:
        upgrade_database(database_url)
        yield Settings(
            database_url=database_url,
            jwt_secret="test-only-jwt-secret-0123456789abcdef",
            flight_feed_key="test-only-feed-key-0123456789abcdef",
            flight_feed_url=None,
            smtp_host=None,
        )


@pytest.fixture(scope="session")
async def shared_app(settings):
    """Built once, without its lifespan: no job runs unless a test calls it."""
    app = create_app(settings, FakeClock(), FakeMailer())
    yield app
    app.state.context.process_pool.shut_down()
    await app.state.context.session_factory.kw["bind"].dispose()


@pytest.fixture
async def app(shared_app):
    """The app with an empty database, and its clock and mailer reset."""
    context = shared_app.state.context
    context.clock.__init__()
    context.mailer.__init__()
    async with context.session_factory() as session:
        await delete_all_rows(session)
    return shared_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def mailer(context):
    return context.mailer


@pytest.fixture
def session_factory(context):
    return context.session_factory


@pytest.fixture
def factory(session_factory, clock):
    return Factory(session_factory, clock)


@pytest.fixture
def create_client(app):
    def create(auth=None, address="127.0.0.1"):
        transport = httpx.ASGITransport(app, client=(address, 1))
        return httpx.AsyncClient(transport=transport, base_url="http://test", auth=auth)

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def sign_in(create_client, factory, settings, clock):
    """`await sign_in(user)` returns a client whose token stays valid when the clock moves."""

    async def create_signed_in_client(user):
        values = {"user_id": user.id, "refresh_token_hash": uuid4().hex, "created_at": clock()}
        auth_session = await factory.insert_row(AuthSession, values, {})

        def add_token(request):
            tokens = issue_tokens(settings, auth_session.id, user, clock())
            request.headers["authorization"] = f"Bearer {tokens.access_token}"
            return request

        return create_client(add_token)

    return create_signed_in_client


@pytest.fixture
def fetch_rows(session_factory):
    """`await fetch_rows(Visit, Visit.flagged)` returns the committed rows that match."""

    async def fetch(model, *conditions):
        statement = select(model).where(*conditions).order_by(*model.__table__.primary_key)
        async with session_factory() as session:
            return list(await session.scalars(statement))

    return fetch


@pytest.fixture
def fetch_audit_entries(fetch_rows):
    return lambda entity: fetch_rows(AuditEntry, AuditEntry.entity == entity)


@pytest.fixture
def executed_statements(session_factory):
    """The SQL sent from now on; call `.clear()` before the request under test."""
    statements = []
    engine = session_factory.kw["bind"].sync_engine

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def lounge(factory):
    return await factory.create_lounge()


@pytest.fixture
async def partner(factory):
    return await factory.create_partner()


@pytest.fixture
async def contract(factory, partner, lounge):
    return await factory.create_contract(partner, [lounge])


@pytest.fixture
async def agent(factory, lounge):
    return await factory.create_user("agent", [lounge])


@pytest.fixture
async def supervisor(factory, lounge):
    return await factory.create_user("supervisor", [lounge])


@pytest.fixture
async def admin(factory, lounge):
    return await factory.create_user("admin", [lounge])


@pytest.fixture
async def agent_client(sign_in, agent):
    return await sign_in(agent)


@pytest.fixture
async def supervisor_client(sign_in, supervisor):
    return await sign_in(supervisor)


@pytest.fixture
async def admin_client(sign_in, admin):
    return await sign_in(admin)
