READER = {"name": "Desk reader", "bleId": "C4:BE:84:00:11:22"}


async def test_saving_a_known_reader_updates_its_last_seen_time(agent_client, lounge, clock):
    await agent_client.put(f"/lounges/{lounge.id}/devices", json=READER)
    clock.advance_time(hours=1)

    await agent_client.put(f"/lounges/{lounge.id}/devices", json=READER)

    devices = (await agent_client.get(f"/lounges/{lounge.id}/devices")).json()
    assert [device["lastSeen"] for device in devices] == ["2027-05-12T10:00:00Z"]


async def test_deleted_reader_is_no_longer_listed(agent_client, lounge):
    device = (await agent_client.put(f"/lounges/{lounge.id}/devices", json=READER)).json()

    await agent_client.delete(f"/lounges/{lounge.id}/devices/{device['id']}")

    assert (await agent_client.get(f"/lounges/{lounge.id}/devices")).json() == []


async def test_reader_of_another_lounge_cannot_be_deleted(agent_client, lounge, factory, sign_in):
    device = (await agent_client.put(f"/lounges/{lounge.id}/devices", json=READER)).json()
    other_lounge = await factory.create_lounge()
    other_client = await sign_in(await factory.create_user("agent", [other_lounge]))

    response = await other_client.delete(f"/lounges/{other_lounge.id}/devices/{device['id']}")

    assert response.status_code == 404
