/** The handler of a route that does `work(request)` and has nothing to answer. */
export const withNoContent = (work) => async (request, reply) => {
    await work(request);
    return reply.code(204).send();
};
