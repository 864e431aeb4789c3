{% set selected_value = request.query_params.get(filter.parameter_name) or filter.default_value %}
{% set options = filter.lookups(request, model_view.model, none) %}
{% if options %}
<nav class="chips" aria-label="{{ filter.title }}">
  {% for value, label in options %}
  {% set url = request.url.remove_query_params("page").include_query_params(**{filter.parameter_name: value}) %}
  <a href="?{{ url.query }}" {% if value == selected_value %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endif %}
