{% extends "layout.html" %}

{% block title %}{{ record }}{% endblock %}
{% block back_link %}{{ ui.back_link(view.title, view.url) }}{% endblock %}

{% block actions %}
  {% for action in view.list_available_actions(context, record) if action.is_in_header %}
    {% set variant = "destructive" if action.is_destructive else "primary" if loop.first else "secondary" %}
    {{ ui.button_link(action.label, build_record_url(view.slug, record.id, action.slug), variant) }}
  {% endfor %}
{% endblock %}
