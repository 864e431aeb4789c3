from fieldhouse.core.search import list_search_words


def test_repeated_word_is_listed_once():
    assert list_search_words("swim yoga swim") == ["swim", "yoga"]
