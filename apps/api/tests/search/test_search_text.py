import pytest

from loungeway.search import finder


@pytest.mark.parametrize(
    ("field", "stored_value", "query"),
    [
        ("customer_name", "NOWAK/MARTA MRS", "marta nowak"),
        ("customer_name", "NOWAK/MARTA MRS", "Nowak, Marta"),
        ("customer_name", "NOWAK/MARTA MRS", "owa"),
        ("customer_name", "Łukasz Müller", "lukasz muller"),
        ("customer_name", "GARCIA/TOMAS", "Tomás García"),
        ("customer_name", "İpek Yılmaz", "IPEK yilmaz"),
        ("customer_name", "Дмитрий Орлов", "орлов"),
        ("customer_name", "王 伟", "王"),
        ("customer_name", "OBRIEN/SEAN", "O’Brien"),
        ("customer_name", "DELACRUZ/ANA", "de la cruz"),
        ("customer_name", "Anne Smith-Jones", "jones smith"),
        ("customer_name", "WEI/LI", "li"),
        ("doc_number", "K7Q2ZP", "k7q2zp"),
        ("doc_number", "HALO7K2M9Q", "halo-7k2m-9q"),
        ("doc_number", "6041223344", "6041 2233 44"),
        ("flight_no", "BA117", "BA117"),
        ("flight_no", "BA117", "ba 0117"),
        ("flight_no", "BA117", "ba0117"),
        ("flight_no", "BA117", "isabel ba 0117"),
        ("flight_no", "M488", "m4 88"),
        ("flight_no", "EZY8", "ezy 0008"),
    ],
)
async def test_text_finds_only_the_matching_visit(
    create_visit, search_ids, field, stored_value, query
):
    await create_visit()
    visit = await create_visit(**{field: stored_value})

    assert await search_ids(query=query) == [str(visit.id)]


@pytest.mark.parametrize("name", ["=1+1", "<b>", "50%_", "a\\b", "a／%"])
async def test_special_characters_stay_text(create_visit, agent_client, name):
    for similar_name in ("500X", "111", "ab", "a b"):
        await create_visit(customer_name=similar_name)
    await create_visit(customer_name=name)

    response = await agent_client.get("/search", params={"query": name})

    assert [item["customerName"] for item in response.json()["items"]] == [name]


@pytest.mark.parametrize("query", ["isa%", "isa___", "isa％％％"])
async def test_a_like_wildcard_matches_nothing(create_visit, search_ids, query):
    await create_visit(customer_name="Isabel Ferreira")

    assert await search_ids(query=query) == []


async def test_text_without_a_letter_or_digit_matches_nothing(create_visit, search_ids):
    await create_visit(customer_name="Isabel ...")

    assert await search_ids(query="...") == []


async def test_a_code_with_leading_zeros_does_not_match_a_longer_code(create_visit, search_ids):
    await create_visit(doc_number="RV2JLH")

    assert await search_ids(query="RV0002") == []


async def test_every_word_must_match(create_visit, search_ids):
    await create_visit(customer_name="Marta Nowak")

    assert await search_ids(query="marta lund") == []


async def test_a_short_word_does_not_match_inside_a_word(create_visit, search_ids):
    await create_visit(customer_name="Alice Moreau")

    assert await search_ids(query="li") == []


async def test_a_short_name_before_a_number_is_not_only_a_flight(create_visit, search_ids):
    visit = await create_visit(customer_name="Li Wei", doc_number="4421")

    assert await search_ids(query="li 4421") == [str(visit.id)]


@pytest.mark.parametrize("query", ["aerea", "Línea Aérea", "u2", "ezy", "isabel linea"])
async def test_a_partner_is_found_by_name_code_or_alias(create_visit, search_ids, factory, query):
    partner = await factory.create_partner(name="Línea Aérea", code="U2", carrier_aliases=["EZY"])
    await create_visit()
    visit = await create_visit(partner_id=partner.id)

    assert await search_ids(query=query) == [str(visit.id)]


@pytest.mark.parametrize("query", ["", " ", "-"])
async def test_text_without_words_lists_every_visit(create_visit, search_ids, query):
    visit = await create_visit()

    assert await search_ids(query=query) == [str(visit.id)]


async def test_a_match_older_than_the_recent_rows_is_found(
    create_visit, search_ids, clock, monkeypatch
):
    monkeypatch.setattr(finder, "RECENT_ROW_COUNT", 2)
    visits = []
    for name in ("Marta Nowak", "Henrik Lund", "Henrik Lund", "Marta Nowak"):
        visits.append(await create_visit(customer_name=name))
        clock.advance_time(minutes=1)

    assert await search_ids(query="nowak") == [str(visits[3].id), str(visits[0].id)]
