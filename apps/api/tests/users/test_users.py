import asyncio

from loungeway.users.models import User


def build_user_input(user, **changes):
    lounge_ids = [str(lounge_id) for lounge_id in user.lounge_ids]
    values = {"email": user.email, "name": user.name, "role": user.role, "loungeIds": lounge_ids}
    return values | changes


async def test_disabled_user_loses_access_on_the_next_request(admin_client, agent, agent_client):
    await admin_client.put(f"/users/{agent.id}/active", json={"active": False})

    assert (await agent_client.get("/lounges")).json()["code"] == "accountDisabled"


async def test_re_enabling_does_not_restore_old_sessions(admin_client, agent, agent_client):
    await admin_client.put(f"/users/{agent.id}/active", json={"active": False})
    await admin_client.put(f"/users/{agent.id}/active", json={"active": True})

    assert (await agent_client.get("/lounges")).status_code == 401


async def test_new_role_applies_to_the_next_request(admin_client, agent, agent_client):
    await admin_client.put(f"/users/{agent.id}", json=build_user_input(agent, role="admin"))

    assert (await agent_client.get("/users")).status_code == 200


async def test_removed_assignment_applies_to_the_next_request(
    admin_client, agent, agent_client, lounge
):
    await admin_client.put(f"/users/{agent.id}", json=build_user_input(agent, loungeIds=[]))

    response = await agent_client.get(f"/lounges/{lounge.id}/devices")
    assert response.json()["code"] == "loungeNotAssigned"


async def test_last_admin_cannot_be_disabled(admin_client, admin):
    response = await admin_client.put(f"/users/{admin.id}/active", json={"active": False})

    assert response.json()["code"] == "lastAdmin"


async def test_last_admin_cannot_be_demoted_while_another_is_only_invited(
    admin_client, admin, factory
):
    await factory.create_user("admin", password_hash=None)
    demotion = build_user_input(admin, role="agent")

    response = await admin_client.put(f"/users/{admin.id}", json=demotion)

    assert response.json()["code"] == "lastAdmin"


async def test_two_admins_cannot_disable_each_other_at_once(
    admin_client, admin, factory, sign_in, fetch_rows
):
    colleague = await factory.create_user("admin")
    colleague_client = await sign_in(colleague)

    await asyncio.gather(
        admin_client.put(f"/users/{colleague.id}/active", json={"active": False}),
        colleague_client.put(f"/users/{admin.id}/active", json={"active": False}),
    )

    assert len(await fetch_rows(User, User.active)) == 1


async def test_email_of_another_user_is_rejected_in_any_case(admin_client, agent):
    duplicate = build_user_input(agent, email=agent.email.upper())

    response = await admin_client.post("/users", json=duplicate)

    assert response.json()["fieldErrors"][0]["code"] == "emailTaken"


async def test_unknown_lounge_is_rejected(admin_client, agent):
    values = build_user_input(agent, loungeIds=[str(agent.id)])

    response = await admin_client.put(f"/users/{agent.id}", json=values)

    assert response.json()["fieldErrors"][0]["code"] == "unknownLounge"


async def test_stale_edit_does_not_restore_a_revoked_role(admin_client, supervisor):
    edit = build_user_input(supervisor, expectedValues=build_user_input(supervisor))
    await admin_client.put(f"/users/{supervisor.id}", json=edit | {"role": "agent"})

    response = await admin_client.put(f"/users/{supervisor.id}", json=edit | {"name": "Renamed"})

    assert (response.status_code, response.json()["code"]) == (409, "userChanged")


async def test_order_of_the_expected_lounges_causes_no_conflict(admin_client, factory, lounge):
    user = await factory.create_user("agent", [lounge, await factory.create_lounge()])
    values = build_user_input(user)
    expected_values = values | {"loungeIds": values["loungeIds"][::-1]}

    response = await admin_client.put(
        f"/users/{user.id}", json=values | {"expectedValues": expected_values}
    )

    assert response.status_code == 200
