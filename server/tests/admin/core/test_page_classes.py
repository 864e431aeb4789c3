from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.registry import VIEWS

PAGE_CLASSES = {
    page_class
    for view in VIEWS
    if isinstance(view, RecordView)
    for page_class in (*view.pages, *view.actions)
}


def test_each_page_extends_one_shared_base_directly():
    bases = {page_class.__bases__ for page_class in PAGE_CLASSES}

    assert bases == {(ListAction,), (RecordAction,)}
