{% extends "layout.html" %}

{% block title %}{{ record }}{% endblock %}
{% block back_link %}{{ ui.back_link(view.title, view.url) }}{% endblock %}

{% block actions %}
  {% set header_actions = view.list_available_actions(context, record) | selectattr("is_in_header") | list %}
  {% for action in header_actions if not action.is_destructive %}
    {{ ui.button_link(action.label, build_record_url(view.slug, record.id, action.slug), "primary" if loop.first else "secondary") }}
  {% endfor %}
  {% block extra_actions %}{% endblock %}
  {% for action in header_actions if action.is_destructive %}
    {{ ui.button_link(action.label, build_record_url(view.slug, record.id, action.slug), "destructive") }}
  {% endfor %}
{% endblock %}
