{% extends "card_layout.html" %}

{% block title %}{{ {403: "Not available", 404: "Page not found"}.get(status_code, "That didn't work") }}{% endblock %}

{% block content %}
<div class="form">
  <p class="prose">{{ "It may have been removed, or it belongs to a branch that you don't manage." if status_code == 404 else message }}</p>
  {{ ui.button_link("Back to the start page", "/admin/", "primary") }}
</div>
{% endblock %}
