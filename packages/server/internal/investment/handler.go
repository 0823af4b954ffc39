package investment

type Handler struct{ Service *Service }
