import pytest

from turnout.colleagues.initials import assign_initials


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["Ana Maria Silva", "bruno costa"], ["AS", "BC"]),
        (["Ana Silva", "Artur Sousa"], ["ASi", "ASo"]),
        (["Ana Silva", "Artur Sousa", "Alice Simões"], ["ASi1", "ASo", "ASi2"]),
        (["E\u0301lia Águas"], ["ÉÁ"]),
        (["Rui"], ["R"]),
        (["Rui (Porto) 2"], ["RP"]),
        (["123", "456"], ["?1", "?2"]),
    ],
)
def test_initials_are_distinct_and_as_short_as_possible(names, expected):
    assert list(assign_initials(dict(enumerate(names))).values()) == expected


def test_list_has_only_ids_and_initials_of_the_same_depot(sender, recipient, other_depot_worker):
    assert sender.get_json("/colleagues") == {
        "ownInitials": "AS",
        "colleagues": [{"id": recipient.id, "initials": "BC"}],
    }


def test_list_omits_deactivated_users(sender, create_user):
    create_user(is_active=False)

    assert sender.get_json("/colleagues")["colleagues"] == []


def test_offer_names_its_sender_by_disambiguated_initials(sender, recipient, create_user):
    create_user(name="Artur Sousa")
    offer = sender.create_offer()

    assert recipient.get_offer(offer)["sender"] == {"id": sender.id, "initials": "ASi"}


def test_list_includes_a_user_who_joined_after_the_previous_request(sender, create_user):
    sender.get_json("/colleagues")

    create_user(name="Bruno Costa")

    assert [colleague["initials"] for colleague in sender.get_json("/colleagues")["colleagues"]] == ["BC"]
